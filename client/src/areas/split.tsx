import { Tab } from '../navigation/navigators';
import { SplitScreen } from '../screens/split/SplitScreen';
import { splitPickOutbox } from '../services/split/splitPicks';
import type { Area } from './area';

export const splitArea: Area = {
  tab: <Tab.Screen name="Split" component={SplitScreen} />,
  startListeners: splitPickOutbox.start,
};
