import { z } from 'zod';

// The content security policy forbids the eval with which zod compiles a schema.
z.config({ jitless: true });
