<resources>
    <string name="app_name">Unsung</string>
</resources>
