-- For a PostgreSQL administrator, once: makes the roles and an empty database named spares. Safe to run again.
--   OWNER_PASSWORD=… EDITOR_PASSWORD=… psql -U postgres -f migrations/setup.sql
\set ON_ERROR_STOP on
\getenv owner_password OWNER_PASSWORD
\getenv editor_password EDITOR_PASSWORD

\ir roles.sql
alter role spares_owner password :'owner_password';
alter role catalogue_editor password :'editor_password';

select 'create database spares owner spares_owner encoding ''UTF8'' template template0'
where not exists (select from pg_database where datname = 'spares') \gexec
revoke all on database spares from public;
grant connect, temporary on database spares to catalogue_editor;
grant temporary on database spares to spares_app;
