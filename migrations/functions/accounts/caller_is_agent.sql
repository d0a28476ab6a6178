create or replace function caller_is_agent() returns boolean language plpgsql stable security definer as $$
begin
    return exists (select from users where id = caller_id() and role = 'agent' and removed_at is null);
end $$;

grant execute on function caller_is_agent to spares_app;
