-- A spelling may be two words, "ice&maker", which a name must both have.
create or replace function clauses_for(typed text, is_last boolean, spellings text[]) returns word_clauses language plpgsql stable as $$
declare
    bound text = typed || case when is_last and length(typed) > 1 then '{' else '' end;
    completions text[];
    respellings text;
    clauses word_clauses;
begin
    select
        array(select word from name_words where word between typed and bound order by word limit 25),
        array_to_string(array(select '#@' || manufacturer_id from manufacturer_words where word between typed and bound), '|'),
        array_to_string(array(
            select '#' || word from name_words where word = any (spellings)
            union all select '#@' || manufacturer_id from manufacturer_words where word = any (spellings)
            union all select '#' || replace(pair, '&', '&#') from unnest(spellings) pair
            where case when strpos(pair, '&') > 0 then
                (select count(*) from name_words where word = any (string_to_array(pair, '&'))) = 2 end
        ), '|')
    into completions, clauses.makers, respellings;
    clauses.whole = case when completions[1] = typed then '#' || typed else '' end;
    clauses.begun = case cardinality(completions)
        when 0 then '' when 25 then '#' || typed || ':*' else '#' || array_to_string(completions, '|#') end;
    clauses.with_makers = btrim(clauses.begun || '|' || clauses.makers, '|');
    clauses.respelled = btrim(clauses.with_makers || '|' || respellings, '|');
    return clauses;
end $$;
