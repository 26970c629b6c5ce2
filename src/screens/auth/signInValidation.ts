// A module of its own, so that the first screen can load zod on demand.
export { signInSchema } from '@riwaq/core';
