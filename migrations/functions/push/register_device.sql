-- A token follows the account last signed in on that phone. Pushes still waiting for the former account go.
create or replace function register_device(device_token text, device_platform text, session uuid) returns void
language plpgsql security definer as $$
begin
    perform pg_advisory_xact_lock(hashtextextended(device_token, 0));
    perform from sessions where id = session and user_id = caller_id() for no key update;
    if not found then
        return;
    end if;
    delete from devices
    where (token = device_token and user_id <> caller_id()) or (session_id = session and token <> device_token);
    insert into devices (token, platform, user_id, session_id) values (device_token, device_platform, caller_id(), session)
    on conflict (token) do update set platform = excluded.platform, session_id = excluded.session_id;
end $$;

grant execute on function register_device to spares_app;
