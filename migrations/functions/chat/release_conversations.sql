create or replace function release_conversations() returns trigger language plpgsql security definer as $$
begin
    update chat_channels set assignee_id = null where assignee_id = new.id;
    return null;
end $$;
