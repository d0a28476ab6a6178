-- Keeps an account from being deleted until this transaction ends, and says whether it still exists. Without it, a
-- deletion and a write lock the same rows in opposite orders. Agents write to any customer's rows, so they hold the
-- team's lock, which every deletion waits for.
create or replace function hold_account(account uuid) returns boolean language plpgsql security definer as $$
begin
    perform pg_advisory_xact_lock_shared(hashtextextended(case role when 'agent' then 'team' else 'account ' || id end, 0))
    from users where id = account;
    return exists (select from users where id = account);
end $$;

grant execute on function hold_account to spares_app;
