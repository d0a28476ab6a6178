-- A transaction-local setting reads '' once its transaction has ended.
create or replace function caller_id() returns uuid language sql stable
return nullif(current_setting('spares.caller_id', true), '')::uuid;

grant execute on function caller_id to spares_app;
