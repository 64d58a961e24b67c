import { sendRequest } from '../client';
import type { Schemas, Submission } from '../types';

export const createEmployee = (submission: Submission<Schemas['CreateEmployeeRequest']>) =>
  sendRequest('POST /users', submission);
