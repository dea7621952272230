export { createSqlRepository } from './sqlRepository';
