export { auth } from './auth';
export { common } from './common';
export { navigation } from './navigation';
export { problems } from './problems';
