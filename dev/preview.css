/* Native <Text> swaps textAlign left and right in RTL; browsers do not. <TextInput> is excluded. */
html[dir='rtl'] .text-left:not(input, textarea) {
  text-align: right;
}
html[dir='rtl'] .text-right:not(input, textarea) {
  text-align: left;
}

/* A field draws its own focus border. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

.dev-panel {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #cbd5d0;
  font:
    14px/1.6 system-ui,
    sans-serif;
}
.dev-panel iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 28px;
}
.dev-panel aside {
  width: 300px;
}
.dev-panel h2 {
  margin: 16px 0 8px;
  font-weight: 700;
}
.dev-panel p {
  display: flex;
  justify-content: space-between;
}
.dev-panel blockquote {
  margin-bottom: 8px;
  padding: 8px;
  border-radius: 8px;
  background: white;
}

/* With dir="auto", an empty input is left to right. */
input:placeholder-shown,
textarea:placeholder-shown {
  direction: inherit;
}

/* A native multiline input starts at one line and grows. */
textarea {
  field-sizing: content;
}

/* A browser clips an input's text to its line box, which cuts the dots below Arabic letters. */
html[dir='rtl'] input {
  line-height: 25px;
}
