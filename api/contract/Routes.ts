/** The server's paths. */

export const ROUTES = {
  turn: '/hearing/turn',
  verdict: '/hearing/verdict',
  reports: '/reports',
  health: '/health',
} as const;
