export { buildServer as default } from '../../dev/backend/Backend';
