-- A customer's message goes to the agent who holds the conversation, or to the team while nobody does.
create or replace function push_chat_message(message chat_messages, channel chat_channels) returns void
language plpgsql as $$
begin
    if message.sender_id = channel.id then
        perform push_to_agents(channel.assignee_id, channel.id, message.sender_name, chat_preview(message));
    else
        perform enqueue_push(
            array[channel.id], channel.id, message.sender_name, chat_preview(message), 'chat', channel.customer_unread
        ) where exists (select from devices where user_id = channel.id);
    end if;
end $$;
