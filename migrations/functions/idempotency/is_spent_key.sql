-- Whether the caller used this key so long ago that only its digest is left. It is volatile, so that it sees the work
-- of a fold_old_keys that its own statement waited for.
create or replace function is_spent_key(key text) returns boolean language plpgsql security definer as $$
declare
    digest bigint = key_digest(key);
begin
    return exists (select from spent_keys where user_id = caller_id() and bucket = digest & 15 and digest = any (digests));
end $$;

grant execute on function is_spent_key to spares_app;
