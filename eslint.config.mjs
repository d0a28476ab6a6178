import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports point one way: a layer may not reach the folders above it. */
function layer(files, above, packages = []) {
    const patterns = [
        {
            regex: `^\\.{1,2}/(.*/)?(${above.join('|')})(/|$)`,
            message: 'Imports point one way; see docs/architecture.md.'
        },
        ...packages.map((name) => ({ regex: `^${name}(/|$)`, message: 'This package belongs to another layer.' }))
    ];
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

// The navigators import every screen, so the layers below them may import only the screens' parameters.
const NAVIGATORS = 'navigation(?!/params$)';

const app = (folder) => [`mobile/src/${folder}/**`];

export default defineConfig(
    globalIgnores(['dist', 'data', '.demo', 'test-results', 'mobile/{generated,android,ios,.expo}']),
    js.configs.recommended,
    typescript.configs.recommended,
    {
        languageOptions: { globals: globals.node },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }]
        }
    },
    {
        files: [
            '{catalogue,contract,recognition,src,mobile/src,mobile/viewer,mobile/worker,mobile/plateReader}/**/*.{ts,tsx}',
            'mobile/*.{ts,tsx}'
        ],
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-non-null-assertion': 'error',
            'no-console': ['error', { allow: ['error'] }]
        }
    },
    { files: ['src/cli/**'], rules: { 'no-console': 'off' } },
    { files: ['**/*.js', 'mobile/tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    { files: ['{tests,bench,mobile/tests}/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
    {
        files: ['mobile/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
    },
    {
        files: [...app('screens'), ...app('components')],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours belong in the theme.' }
            ]
        }
    },
    layer(['contract/**'], ['catalogue', 'src', 'mobile']),
    layer(['{catalogue,recognition}/**'], ['src', 'mobile']),
    layer(['src/services/**'], ['routes', 'middleware', 'cli', 'jobs', 'demo'], ['express', 'socket.io']),
    layer(['src/routes/**'], ['cli', 'jobs', 'demo'], ['kysely', 'pg']),
    layer(['mobile/src/navigation/params.ts'], ['.+']),
    layer(app('screens'), [NAVIGATORS, 'services', 'stores', 'platform']),
    layer(app('{components,hooks}'), [NAVIGATORS, 'screens']),
    layer(app('{services,stores}'), [NAVIGATORS, 'screens', 'components', 'hooks']),
    layer(app('{platform,utils,constants,config,i18n}'), [
        NAVIGATORS,
        'screens',
        'components',
        'hooks',
        'services',
        'stores'
    ])
);
