<resources>
    <string name="app_name">Trail Weather Forecast</string>
</resources>
