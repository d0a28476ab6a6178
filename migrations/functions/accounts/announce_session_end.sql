-- Every node hears this and closes the session's sockets, whichever process ended it.
create or replace function announce_session_end() returns trigger language plpgsql as $$
begin
    perform pg_notify('session_ended', old.id::text);
    return null;
end $$;
