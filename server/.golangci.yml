version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - forcetypeassert
    - funlen
    - gocognit
    - gocritic
    - gosec
    - intrange
    - lll
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - predeclared
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    funlen:
      lines: 70
      statements: 45
    gocognit:
      min-complexity: 20
    gocritic:
      # Test tables are keyed by typed input, spaces included.
      disabled-checks: [mapKey]
    gosec:
      excludes:
        # Integer conversions: every such value is bounded by the contract or a constant.
        - G115
        # Files and programs named by a variable: they come from the command line, never a request.
        - G204
        - G304
    lll:
      line-length: 140
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    presets:
      - std-error-handling
    rules:
      # internal/app embeds every feature's handler, so their names must differ.
      - text: Handler by other packages, and that stutters
        linters: [revive]
      # Tests, seed data and load generators use fixed keys and seeded random numbers.
      - path: (_test\.go$|^dev/|^bench/|^trials/)
        linters: [gosec]
      # Seed data holds paragraphs of text.
      - path: ^dev/seed/
        linters: [lll]

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - otklik/server

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
