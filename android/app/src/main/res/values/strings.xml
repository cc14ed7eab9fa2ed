<resources>
    <string name="app_name">Cungui</string>
</resources>
