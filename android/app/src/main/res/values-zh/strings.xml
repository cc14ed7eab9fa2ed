<resources>
    <string name="app_name">寸晷</string>
</resources>
