<resources>
    <!-- These mirror src/theme/tokens.ts. -->
    <color name="accent">#1344FF</color>
    <color name="surface">#FFFFFF</color>
</resources>
