@font-face {
  font-family: Onest;
  src: url('400Regular/Onest_400Regular.ttf');
}
@font-face {
  font-family: Onest;
  font-weight: 700;
  src: url('700Bold/Onest_700Bold.ttf');
}
* {
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  justify-content: safe center;
  gap: 24px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px 24px;
  background: #e4dfcc;
  color: #1f2a19;
  font:
    14px/1.4 Onest,
    sans-serif;
}
figcaption,
h2 {
  margin-bottom: 6px;
  color: #4b5741;
  font-size: 13px;
  font-weight: 700;
}
figcaption {
  text-align: center;
}
h2 {
  margin-top: 18px;
}
iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 70px);
  border: 6px solid #141a12;
  border-radius: 30px;
  background: #23361f;
}
aside {
  flex: 0 1 340px;
  min-width: 240px;
  padding-top: 20px;
  overflow-y: auto;
}
li {
  list-style: none;
  overflow-wrap: anywhere;
}
li + li {
  margin-top: 8px;
}
.card,
select {
  box-sizing: border-box;
  width: 100%;
  padding: 12px 14px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
}
small {
  display: block;
  color: #5f6b54;
  font-size: 13px;
}
b {
  font-size: 16px;
  user-select: all;
}
button {
  margin: 8px 8px 0 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 99px;
  background: #4f6633;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
#messages:empty::before {
  color: #4b5741;
  content: 'Sign-in codes and letters appear here.';
}
