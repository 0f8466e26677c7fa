export const DEVELOPMENT_PORTS = { server: 8000, metro: 8081, preview: 8082 };
export const TEST_PORTS = { server: 8100, preview: 8182 };
