<resources>
    <color name="night">#090A0B</color>
    <color name="granite">#272B2E</color>
</resources>
