import { createSqlRepository } from '@/services/database';
import { createMemoryDisk } from '../../dev/standIns/disk';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver';
import { repositoryContract } from './contract';
import { loadSql } from './fixtures';

repositoryContract(() =>
  createSqlRepository(createSqlJsDriver(loadSql, createMemoryDisk())),
);
