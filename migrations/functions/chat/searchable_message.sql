-- All that the Inbox shows of a message, as its search reads it.
create or replace function searchable_message(message chat_messages) returns text language plpgsql stable as $$
begin
    if num_nonnulls(message.part_id, message.model_id, message.manual_id, message.image_url) = 0 then
        return loose_text(message.text);
    end if;
    return loose_text(concat(
        message.text,
        (select concat('Part', p.part_number, p.name, m.name)
            from parts p join manufacturers m on m.id = p.manufacturer_id where p.id = message.part_id),
        (select concat('Model', o.name, m.name)
            from models o join manufacturers m on m.id = o.manufacturer_id where o.id = message.model_id),
        (select concat(a.title, 'page' || message.page, m.name)
            from manuals a join manufacturers m on m.id = a.manufacturer_id where a.id = message.manual_id),
        message.serial,
        case when message.image_url is not null then 'Photo' end
    ));
end $$;

-- Messages from before the column existed.
update chat_messages m set search_text = searchable_message(m) where search_text is null;
