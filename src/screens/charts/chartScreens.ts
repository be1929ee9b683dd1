// One lazy module for both: the web build moves what two lazy modules share, here the chart library, into the launch.
export { default as GrowthScreen } from '../growth/GrowthScreen';
export { default as ChartsScreen } from './ChartsScreen';
