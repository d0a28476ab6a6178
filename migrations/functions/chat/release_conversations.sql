create or replace function release_conversations() returns trigger language plpgsql security definer as $$
begin
    update chat_channels set assignee_id = null where assignee_id = new.id;
    update requests set assignee_id = null where assignee_id = new.id and status <> 'closed';
    return null;
end $$;
