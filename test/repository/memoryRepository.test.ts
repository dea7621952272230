import { repositoryContract } from './contract';
import { createMemoryRepository } from './memoryRepository';

repositoryContract(createMemoryRepository);
