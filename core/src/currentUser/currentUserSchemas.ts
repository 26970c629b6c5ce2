import * as z from 'zod';
import { idSchema } from '../api/commonSchemas';

export const homeMosqueSchema = z.object({ organizationId: idSchema.nullable() });
