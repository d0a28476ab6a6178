create or replace function index_chat_message() returns trigger language plpgsql as $$
begin
    new.search_text := searchable_message(new);
    return new;
end $$;

create or replace trigger index_text before insert on chat_messages for each row execute function index_chat_message();
