-- When the customer sent their first message after the given one, if they have sent any.
create or replace function unanswered_since(conversation uuid, answered integer) returns timestamptz
language plpgsql as $$
begin
    return (
        select created_at from chat_messages
        where channel_id = conversation and seq > answered and sender_id = conversation order by seq limit 1
    );
end $$;

grant execute on function unanswered_since to spares_app;
