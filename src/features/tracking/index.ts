export { TimelineSync } from './components/TimelineSync';
export { trackingScreens } from './screens/trackingScreens';
export { countAdditionDrafts } from './storage/additionDraftStore';
