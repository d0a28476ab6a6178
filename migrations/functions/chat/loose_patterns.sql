-- One LIKE pattern for each word of a desk search, the longest first, to be tried against loose_text. A phone number is
-- one word, and is known by its last nine digits, which are the same with or without a country code.
create or replace function loose_patterns(words text) returns text[] language sql immutable as $$
    select array_agg('%' || word || '%' order by length(word) desc)
    from (
        select distinct loose_text(typed) as word
        from regexp_split_to_table(
            case
                when words ~ '^[+(0][0-9 ().-]+$' and length(loose_text(words)) > 9 then right(loose_text(words), 9)
                else words
            end,
            '\s+'
        ) typed
    ) found
    where word <> ''
$$;

grant execute on function loose_patterns to spares_app;
