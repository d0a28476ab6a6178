-- A customer's message goes to the agent who holds the conversation, or to every agent while nobody does.
create or replace function push_chat_message(message chat_messages, channel chat_channels) returns void language plpgsql as $$
declare
    agents uuid[];
begin
    if message.sender_id <> channel.id then
        perform enqueue_push(
            array[channel.id], channel.id, message.sender_name, chat_preview(message), 'chat', channel.customer_unread
        ) where exists (select from devices where user_id = channel.id);
        return;
    end if;
    agents := array(
        select u.id from users u
        where u.role = 'agent' and u.removed_at is null and u.id = coalesce(channel.assignee_id, u.id)
            and exists (select from devices where user_id = u.id)
    );
    if agents <> '{}' then
        perform enqueue_push(
            agents, channel.id, message.sender_name, chat_preview(message), 'inbox/' || channel.id,
            (select count(*)::integer from chat_channels where waiting_since is not null)
        );
    end if;
end $$;
