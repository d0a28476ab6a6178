-- Agents' screens follow changes that other processes make too, such as removing an agent or deleting an account.
create or replace function announce_inbox_change() returns trigger language plpgsql as $$
begin
    perform pg_notify('inbox_changed', coalesce(to_jsonb(new) ->> 'channel_id', old.id::text));
    return null;
end $$;

create or replace trigger announce_change after update of assignee_id, resolved_at, snoozed_at, labels on chat_channels
for each row when (new.last_seq = old.last_seq) execute function announce_inbox_change();
