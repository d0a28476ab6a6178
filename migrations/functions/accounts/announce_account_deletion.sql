-- Agents' devices hear this, and erase what they hold of the customer.
create or replace function announce_account_deletion() returns trigger language plpgsql as $$
begin
    perform pg_notify('account_deleted', old.id::text);
    return null;
end $$;

create or replace trigger announce_deletion after delete on users for each row execute function announce_account_deletion();
