version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, misspell, nolintlint, revive, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: zeemplan/server/dev
              desc: production code must not import dev code
    nolintlint:
      require-explanation: true
      require-specific: true
    misspell:
      # These are Dutch words in texts for users.
      ignore-rules: [adres, februari, januari, informatie, referentie, relatie, relaties]
  exclusions:
    generated: strict
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [zeemplan/server]
