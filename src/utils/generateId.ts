import { v4 as createRandomUuid } from 'uuid';

export function generateId(): string {
  return createRandomUuid();
}
