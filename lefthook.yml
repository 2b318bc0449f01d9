pre-commit:
  parallel: true
  commands:
    lint:
      glob: '*.{js,ts,tsx,mts}'
      run: npx eslint --max-warnings 0 {staged_files}
    format:
      run: npx prettier --check --ignore-unknown {staged_files}

commit-msg:
  commands:
    commitlint:
      run: npx commitlint --edit {1}
