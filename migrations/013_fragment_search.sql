-- The index is slower the more trigrams it is asked for, and those that overlap rule out little more. So a long key is
-- looked up in pieces, "712%1651", and the few numbers that have them are then checked for the whole key.
create or replace function fragment_hits(s part_search, key text) returns search_hit[] language plpgsql stable as $$
declare
    shape text = look_alike_key(key);
    pattern text = '%' || case when length(key) < 7 then shape
        else regexp_replace(left(shape, -4), '(...)', '\1%', 'g') || '%' || right(shape, 4) end || '%';
    has_digit boolean = key ~ '[0-9]';
begin
    if length(key) < 4 or room_in(s) = 0 then
        return '{}';
    end if;
    return array(
        select (id, case when strpos(number_key, key) > 0 then 'fragment' else 'look_alike' end, null)::search_hit
        from (
            select p.id, p.number_key from unlisted_parts(s) p
            where p.active and look_alike_key(p.number_key) like pattern and strpos(look_alike_key(p.number_key), shape) > 0
                and (has_digit or strpos(p.number_key, key) > 0 or length(p.number_key) = length(key))
            limit 1000
        ) met
        order by look_alike_key(number_key) not like '%' || shape, length(number_key), number_key, id
    );
end $$;
