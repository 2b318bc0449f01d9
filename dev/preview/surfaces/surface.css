html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* A phone shows only the caret in a focused text field. */
input:focus {
  outline: none;
}

/* react-native-web draws a Material switch. These are the dimensions of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: white !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}
