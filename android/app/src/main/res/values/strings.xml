<resources>
    <string name="app_name">Noshwheel</string>
</resources>
