-- Each node now searches and browses its own SQLite copy of the catalogue, so all that served those here goes.
drop function
    search_parts, find_parts_by_code, search_page, replacements_for, with_models, described_as, runs_of, with_names,
    all_of, clauses_for, near_number_hits, fragment_hits, barcode_hits, prefix_hits, exact_number_hits, with_hits,
    unlisted_parts, room_in;
drop type word_run, word_clauses, part_search, search_hit;

-- CASCADE takes their triggers.
drop function learn_name_words, learn_manufacturer_words, clear_index_backlog cascade;
drop table name_words, manufacturer_words;

drop index parts_by_words, parts_by_fragment, parts_by_barcode, models_by_words, models_in_order, models_by_type;
drop function model_terms, part_terms, labelled_terms, barcode_keys, look_alike_key, words_of;
alter table manufacturers drop column name_key;
alter table models drop column name_key, drop column code_key;
