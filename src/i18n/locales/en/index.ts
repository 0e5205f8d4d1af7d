export { appealForm } from './appealForm';
export { appeals } from './appeals';
export { attachments } from './attachments';
export { auth } from './auth';
export { common } from './common';
export { navigation } from './navigation';
export { offices } from './offices';
export { problems } from './problems';
