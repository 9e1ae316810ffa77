export { routeForLink as redirectSystemPath } from '../services/incomingFiles';
