.leaflet-container .leaflet-control {
  filter: invert(0.85);
}

.leaflet-container .leaflet-control-scale {
  margin: 16px;
}
