-- Waits for the transactions that called hold_account. Foreign keys and triggers erase the rest.
create or replace function delete_account(account uuid) returns void language plpgsql as $$
begin
    perform pg_advisory_xact_lock(hashtextextended('account ' || account, 0));
    perform pg_advisory_xact_lock(hashtextextended('team', 0));
    delete from users where id = account;
end $$;
