import { z } from "zod";

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["error", "warn", "info", "silent"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: unknown): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
