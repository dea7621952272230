<resources>
    <string name="app_name">Fernfold</string>
</resources>
