-- Who holds a token.
create or replace function session_caller(hash bytea) returns table (id uuid, role text, session_id uuid)
language plpgsql security definer as $$
declare
    last_used timestamptz;
begin
    select u.id, u.role, s.id, s.last_used_at into id, role, session_id, last_used
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = hash and not has_lapsed(s.last_used_at) and u.removed_at is null;
    if not found or not hold_account(id) then
        return;
    end if;
    if last_used < now() - interval '1 day' then
        update sessions s set last_used_at = now() where s.id = session_id;
    end if;
    return next;
end $$;

grant execute on function session_caller to spares_app;
