export { analyzeLine } from './line/analyzeLine';
