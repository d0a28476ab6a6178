-- One line for a push or the inbox.
create or replace function chat_preview(message chat_messages) returns text language plpgsql stable as $$
begin
    if message.text <> '' then
        return left(message.text, 300);
    end if;
    return coalesce(
        (select 'Part ' || part_number from parts where id = message.part_id),
        (select 'Model ' || name from models where id = message.model_id),
        (select title || coalesce(', page ' || message.page, '') from manuals where id = message.manual_id),
        case when message.image_url is null then 'Attachment' else 'Photo' end
    );
end $$;

grant execute on function chat_preview to spares_app;
