import {validatorCompiler} from 'fastify-type-provider-zod';
import {z} from 'zod';

/** Checks requests, and strips replies, with the zod schemas of their routes. */
export function applyZodSchemas(app) {
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serializer encodes, which zod does without compiling.
  app.setSerializerCompiler(({schema}) => {
    let compiled;
    return (reply) =>
      JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
}
