<!doctype html>
<!-- The app's origin without the app, where tests fill its storage. -->
<title>Fernfold</title>
<link rel="icon" href="/icon.svg" />
