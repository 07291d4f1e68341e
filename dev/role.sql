-- The local login that dev/Database.ts defaults to. Run as a superuser; safe to run again.
SELECT $$CREATE ROLE casefork LOGIN CREATEDB PASSWORD 'casefork'$$
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'casefork') \gexec
