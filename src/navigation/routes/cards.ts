import loadLater from '../../components/shell/loadLater';
import ShowCardScreen from '../../screens/cards/ShowCardScreen';
import type { Routes } from './types';

export default {
  Cards: { path: 'cards', component: loadLater(() => import('../../screens/cards/CardsScreen')) },
  // In the first bundle, so that it opens at once, even if the network went before the rest of the app was stored.
  ShowCard: { path: 'cards/show/:childId/:cardId?', component: ShowCardScreen },
  CardEditor: {
    path: 'cards/edit/:childId/:cardId?',
    component: loadLater(() => import('../../screens/cards/CardEditorScreen')),
  },
  Card: { path: 'cards/:cardId', component: loadLater(() => import('../../screens/cards/CardScreen')) },
} satisfies Routes;
